import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

export const Root = createNativeStackNavigator();
export const Tab = createBottomTabNavigator();
