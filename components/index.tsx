import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactElement, useMemo, useState} from 'react';
import {useTheme} from 'styled-components/native';
import type {AppStores} from '../stores/store-types';
import {ScientistRequestScreen} from './account/ScientistRequestScreen';
import {SignInScreen} from './account/SignInScreen';
import {AdminRequestsScreen} from './admin/AdminRequestsScreen';
import {useSession, useSettings, useStores} from './app-context';
import {ObservationDetailScreen} from './detail/ObservationDetailScreen';
import {ObservationFormScreen} from './form/ObservationFormScreen';
import {ObservationTypeScreen} from './form/ObservationTypeScreen';
import {useReducedMotion} from './generic/ReducedMotionProvider';
import {ScreenErrorBoundary} from './generic/ScreenErrorBoundary';
import {TabBar} from './generic/TabBar';
import {HomeScreen} from './home/HomeScreen';
import {FindNestScreen} from './map/FindNestScreen';
import {ObservationMapScreen} from './map/ObservationMapScreen';
import type {RootStackParamList, TabParamList} from './navigation-types';
import {ObservationListScreen} from './observations/ObservationListScreen';
import {OnboardingScreen} from './onboarding/OnboardingScreen';
import {AboutScreen} from './settings/AboutScreen';
import {PrivacyScreen} from './settings/PrivacyScreen';
import {SettingsScreen} from './settings/SettingsScreen';
import {SpeciesListScreen} from './species/SpeciesListScreen';
import {SpeciesProfileScreen} from './species/SpeciesProfileScreen';
import {StatisticsScreen} from './statistics/StatisticsScreen';
import {SyncScreen} from './sync/SyncScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();
const Tabs = createBottomTabNavigator<TabParamList>();

function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false}}
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Observations" component={ObservationListScreen} />
      <Tabs.Screen name="Species" component={SpeciesListScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

/** Reopens a form that was open when the app was killed. */
function getInitialState(stores: AppStores): InitialState | undefined {
  return stores.settings.getState().hasCompletedOnboarding &&
    stores.unfinishedForm.getState().unfinishedForm
    ? {
        routes: [
          {name: 'Tabs'},
          {name: 'ObservationForm', params: {mode: 'restore'}},
        ],
      }
    : undefined;
}

export function AppNavigator(): ReactElement {
  const stores = useStores();
  const [initialState] = useState(() => getInitialState(stores));
  const hasCompletedOnboarding = useSettings(
    state => state.hasCompletedOnboarding,
  );
  const isAdmin = useSession(state => state.account?.user.role === 'admin');
  const isMotionReduced = useReducedMotion();
  const {colors, isDark} = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.brand,
      },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
        screenLayout={renderScreenLayout}>
        {hasCompletedOnboarding ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen
          name="ObservationType"
          component={ObservationTypeScreen}
        />
        <Stack.Screen
          name="ObservationForm"
          component={ObservationFormScreen}
        />
        <Stack.Screen
          name="ObservationDetail"
          component={ObservationDetailScreen}
        />
        <Stack.Screen name="ObservationMap" component={ObservationMapScreen} />
        <Stack.Screen name="Statistics" component={StatisticsScreen} />
        <Stack.Screen name="FindNest" component={FindNestScreen} />
        <Stack.Screen name="SpeciesProfile" component={SpeciesProfileScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen
          name="ScientistRequest"
          component={ScientistRequestScreen}
        />
        {isAdmin && (
          <Stack.Screen name="AdminRequests" component={AdminRequestsScreen} />
        )}
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
