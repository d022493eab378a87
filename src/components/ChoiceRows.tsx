import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';

import { useColors } from '../theme/useTheme';
import { Icon } from './Icon';
import { RowContainer } from './RowContainer';
import { RowText } from './RowText';

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
}

interface ToggleRowProps extends ChoiceRowProps {
  onChange: (isChecked: boolean) => void;
}

interface RadioRowProps extends ChoiceRowProps {
  onSelect: () => void;
  /** Shown at the end of the row, such as a price. */
  trailing?: ReactNode;
}

/** Its children are further lines beneath the title. */
export function CheckboxRow({
  title,
  subtitle,
  isChecked,
  onChange,
  children,
}: PropsWithChildren<ToggleRowProps>): ReactElement {
  return (
    <RowContainer role="checkbox" aria-checked={isChecked} onPress={() => onChange(!isChecked)}>
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        color={isChecked ? 'accent' : 'controlBorder'}
      />
      <RowText title={title} subtitle={subtitle}>
        {children}
      </RowText>
    </RowContainer>
  );
}

export function RadioRow({
  title,
  subtitle,
  isChecked,
  onSelect,
  trailing,
}: RadioRowProps): ReactElement {
  return (
    <RowContainer role="radio" aria-checked={isChecked} onPress={onSelect}>
      <Icon
        name={isChecked ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isChecked ? 'accent' : 'controlBorder'}
      />
      <RowText title={title} subtitle={subtitle} />
      {trailing}
    </RowContainer>
  );
}

export function SwitchRow({ title, subtitle, isChecked, onChange }: ToggleRowProps): ReactElement {
  const colors = useColors();

  return (
    <RowContainer>
      <RowText title={title} subtitle={subtitle} />
      <Switch
        aria-label={title}
        value={isChecked}
        onValueChange={onChange}
        trackColor={{ false: colors.controlBorder, true: colors.accent }}
        thumbColor={colors.onBrand}
      />
    </RowContainer>
  );
}
