import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useIsWide } from '../../ui/useIsWide';
import { CoachScreen } from '../coach/CoachScreen';
import { LessonsScreen } from '../lessons/LessonsScreen';
import { MeScreen } from '../me/MeScreen';
import { PlanScreen } from '../plan/PlanScreen';
import { TodayScreen } from '../today/TodayScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Coach" component={CoachScreen} />
      <Tab.Screen name="Lessons" component={LessonsScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
