import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {AssessmentsScreen} from '../features/assessments/AssessmentsScreen';
import {OwnAttemptsScreen} from '../features/assessments/OwnAttemptsScreen';
import {LibraryScreen} from '../features/library/LibraryScreen';
import {SettingsScreen} from '../features/settings/SettingsScreen';
import {useHasPermission} from '../features/workspaces/useWorkspace';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator();
const SCREEN_OPTIONS = {headerShown: false};

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

export function HomeTabs() {
  const canManageTraining = useHasPermission('manageTraining');
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Assessments" component={canManageTraining ? AssessmentsScreen : OwnAttemptsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
