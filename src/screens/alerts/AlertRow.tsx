import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Alert, AlertKind } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { RegistrationLine } from '../../components/RegistrationLine';
import { RowContainer } from '../../components/RowContainer';
import { describeAlert } from '../../domain/alerts';
import { formatRelativeDateTime } from '../../domain/dates';
import { NATION_DETAILS } from '../../domain/nations';
import { capitaliseText, joinParts } from '../../domain/text';
import { markAlertsRead } from '../../redux/alerts/thunks';
import { useAppDispatch } from '../../redux/hooks';
import { useToday } from '../../redux/session/hooks';
import { RADIUS, SPACING } from '../../theme/metrics';
import { TONE_STYLES } from '../../theme/tones';
import { createThemedStyles } from '../../theme/useTheme';

const ALERT_ICONS: Record<AlertKind, IconName> = {
  expiry_soon: 'time-outline',
  lapsed: 'close-circle-outline',
  renewed: 'checkmark-circle-outline',
  removed: 'close-circle-outline',
  company_dissolved: 'business-outline',
  company_at_risk: 'business-outline',
  new_enforcement: 'hammer-outline',
};

export function AlertRow({ alert }: { alert: Alert }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const { tone, title, detail } = describeAlert(alert);
  const time = capitaliseText(formatRelativeDateTime(alert.createdAt, today));

  function openResult(): void {
    if (!alert.read) void dispatch(markAlertsRead([alert.id]));
    navigation.navigate('Result', { carrierId: alert.carrierId });
  }

  return (
    <RowContainer onPress={openResult}>
      <View style={styles.icon}>
        <IconTile icon={ALERT_ICONS[alert.kind]} tone={tone} />
        {!alert.read && <View style={styles.unreadDot} />}
      </View>
      <Column gap="xxs" style={styles.text}>
        <AppText variant="smallStrong" color={TONE_STYLES[tone].color}>
          {title}
        </AppText>
        <AppText variant={alert.read ? 'body' : 'bodyStrong'}>{alert.carrierName}</AppText>
        <RegistrationLine
          regNumber={alert.regNumber}
          details={[NATION_DETAILS[alert.nation].shortName]}
        />
        <AppText variant="small" color="textSecondary">
          {detail}
        </AppText>
        <AppText variant="caption" color={alert.read ? 'textSecondary' : 'accent'}>
          {joinParts([!alert.read && 'Unread', time])}
        </AppText>
      </Column>
    </RowContainer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  icon: { alignSelf: 'flex-start' },
  text: { flex: 1 },
  unreadDot: {
    position: 'absolute',
    top: -SPACING.xs,
    left: -SPACING.xs,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
