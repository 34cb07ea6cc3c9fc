import { Tabs } from 'expo-router/js-tabs';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { FirstAidIcon } from 'phosphor-react-native/src/icons/FirstAid';
import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import { PawPrintIcon } from 'phosphor-react-native/src/icons/PawPrint';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { FloatingTabBar, type TabItem } from '@/ui';

export default function TabLayout(): ReactElement {
  const { t } = useTranslation('ui');
  const tabs: TabItem[] = [
    { routeName: 'index', label: t('tabs.dogs'), icon: PawPrintIcon },
    { routeName: 'calendar', label: t('tabs.calendar'), icon: CalendarDotsIcon },
    { routeName: 'nearby-help', label: t('tabs.nearbyHelp'), icon: FirstAidIcon },
    { routeName: 'settings', label: t('tabs.settings'), icon: GearIcon },
  ];
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} tabs={tabs} />}
    />
  );
}
