import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import SearchField from '@/components/ui/SearchField';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { recordToolUse } from '@/redux/toolsSlice';

import { searchTools } from './searchTools';
import { TOOL_GROUPS, TOOLS, type Tool } from './toolCatalog';
import ToolGrid from './ToolGrid';

export default function ToolsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const recentToolIds = useAppSelector((state) => state.tools.recentToolIds);
  const [query, setQuery] = useState('');

  function handleOpenTool(tool: Tool) {
    router.navigate(tool.href);
    dispatch(recordToolUse(tool.id));
  }

  function listSections(): { title: string; tools: Tool[] }[] {
    if (query.trim() !== '') return [{ title: t('tools.results'), tools: searchTools(query) }];
    const recentTools = recentToolIds.flatMap((id) => TOOLS.filter((tool) => tool.id === id));
    return [
      { title: t('tools.recent'), tools: recentTools },
      ...TOOL_GROUPS.map(({ id, tools }) => ({ title: t(`tools.groups.${id}`), tools })),
    ];
  }

  const sections = listSections().filter((section) => section.tools.length > 0);
  return (
    <Screen title={t('common.tabs.tools')} isTab>
      <SearchField label={t('tools.search')} value={query} onChangeText={setQuery} />
      {sections.map((section) => (
        <ToolGrid key={section.title} {...section} onOpenTool={handleOpenTool} />
      ))}
      {sections.length === 0 && (
        <EmptyState
          icon="magnify"
          title={t('tools.noResultsTitle')}
          message={t('tools.noResultsMessage')}
        >
          <Button label={t('tools.showAll')} variant="secondary" onPress={() => setQuery('')} />
        </EmptyState>
      )}
    </Screen>
  );
}
