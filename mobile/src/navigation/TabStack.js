import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import ErrorBoundary from '../components/ErrorBoundary';
import { PaneProvider, usePane } from '../components/layout/Pane';
import { useLayout } from '../components/layout/useLayout';
import { DETAIL_SCREENS } from './screens';
import StackRoot from './StackRoot';
import TabPanes from './TabPanes';

const Stack = createNativeStackNavigator();

const StackDetail = ({ route, navigation }) => {
  const Detail = DETAIL_SCREENS[route.name];
  const { width, isDetail } = usePane();
  const goBack = useCallback(() => navigation.goBack(), [navigation]);
  return (
    <PaneProvider width={width} goBack={goBack} isDetail={isDetail}>
      <ErrorBoundary onLeave={goBack}>
        <Detail {...route.params} />
      </ErrorBoundary>
    </PaneProvider>
  );
};

const renderPanes = (props) => <TabPanes {...props} />;

const TabStack = ({ root }) => (
  <Stack.Navigator
    layout={renderPanes}
    screenOptions={{ headerShown: false, animation: useLayout().hasTwoPanes ? 'none' : 'default' }}
  >
    <Stack.Screen name={root} component={StackRoot} />
    {Object.keys(DETAIL_SCREENS).map((name) => (
      <Stack.Screen key={name} name={name} component={StackDetail} />
    ))}
  </Stack.Navigator>
);

export default TabStack;
