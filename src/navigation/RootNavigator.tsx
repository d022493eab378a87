import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TEXT_STYLES } from '../theme/typography';
import { useColors, useSchemeName } from '../theme/useTheme';
import { AppEffects } from './AppEffects';
import { navigationRef } from './navigationRef';
import { NAVIGATION_THEMES } from './navigationThemes';
import { RootStack } from './RootStack';
import { renderAccountScreens } from './stacks/accountScreens';
import { renderCheckScreens } from './stacks/checkScreens';
import { renderEvidenceScreens } from './stacks/evidenceScreens';
import { TabNavigator } from './TabNavigator';

export function RootNavigator({ onReady }: { onReady: () => void }): ReactElement {
  const colors = useColors();
  const schemeName = useSchemeName();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEMES[schemeName]}
      onReady={onReady}
    >
      <RootStack.Navigator
        screenOptions={{
          headerBackButtonDisplayMode: 'minimal',
          headerShadowVisible: false,
          headerStyle: { backgroundColor: colors.background },
          headerTintColor: colors.accent,
          headerTitleStyle: { color: colors.text, fontSize: TEXT_STYLES.heading.fontSize },
        }}
      >
        <RootStack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false, title: 'Kerbcheck' }}
        />
        {renderCheckScreens()}
        {renderAccountScreens()}
        {renderEvidenceScreens()}
      </RootStack.Navigator>
      <AppEffects />
    </NavigationContainer>
  );
}
