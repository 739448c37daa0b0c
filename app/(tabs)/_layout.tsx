import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon, { type IconName } from '@/components/ui/Icon';
import { colors } from '@/components/ui/theme';
import { getReviewSummary } from '@/db/reviewPlan';
import { useNotebookQuery } from '@/hooks/useNotebookQuery';
import { useReminderNavigation } from '@/hooks/useReminderNavigation';

const TAB_BAR_HEIGHT = 58;
const MAX_BADGE_COUNT = 99;

function createTabOptions(title: string, icon: IconName, focusedIcon: IconName) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size={26}
        color={focused ? colors.action : colors.secondaryText}
      />
    ),
  };
}

export default function TabsLayout() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dueCount = useNotebookQuery(getReviewSummary).value?.dueCount ?? 0;
  useReminderNavigation();

  function addDueBadge(options: ReturnType<typeof createTabOptions>) {
    if (dueCount === 0) return options;
    return {
      ...options,
      tabBarBadge: dueCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : dueCount,
      tabBarAccessibilityLabel: `${options.title}, ${t('review.summary.due', { count: dueCount })}`,
    };
  }

  return (
    <Tabs
      initialRouteName="index"
      backBehavior="initialRoute"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.actionText,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarBadgeStyle: { end: -10, fontSize: 12, backgroundColor: colors.action },
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderColor: colors.border },
      }}
    >
      <Tabs.Screen
        name="study"
        options={addDueBadge(createTabOptions(t('common.tabs.study'), 'school-outline', 'school'))}
      />
      <Tabs.Screen
        name="tools"
        options={createTabOptions(t('common.tabs.tools'), 'view-grid-outline', 'view-grid')}
      />
      <Tabs.Screen
        name="index"
        options={addDueBadge(
          createTabOptions(t('common.tabs.mistakes'), 'notebook-edit-outline', 'notebook-edit'),
        )}
      />
      <Tabs.Screen
        name="me"
        options={createTabOptions(t('common.tabs.me'), 'account-circle-outline', 'account-circle')}
      />
    </Tabs>
  );
}
