import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import Package from 'lucide-react-native/icons/package';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { usePalette } from '../../ui/theme.ts';
import { FormLink } from './form-link.tsx';

export function TabsLayout(): ReactNode {
  const palette = usePalette();
  return (
    <Tabs screenOptions={{ tabBarInactiveTintColor: palette.textMuted }}>
      <Tabs.Screen name="index" options={{ ...tab('Home', House), headerShown: false }} />
      <Tabs.Screen
        name="accounts"
        options={{
          ...tab('Accounts', Store),
          headerRight: () => <FormLink label="Add" needs="editAccounts" href="/account-form" />,
        }}
      />
      <Tabs.Screen
        name="assets"
        options={{
          ...tab('Assets', Package),
          headerRight: () => <FormLink label="Add" needs="editAssets" href="/asset-form" />,
        }}
      />
      <Tabs.Screen name="more" options={tab('More', Ellipsis)} />
    </Tabs>
  );
}

function tab(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color, size }) => <Icon color={color} size={size} /> };
}
