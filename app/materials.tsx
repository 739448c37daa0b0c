import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import MaterialBrowser from '@/components/Material/MaterialBrowser';
import AddMaterialButton from '@/components/MaterialsScreen/AddMaterialButton';
import MaterialSheet from '@/components/MaterialsScreen/MaterialSheet';
import Screen from '@/components/Screen';
import { layout } from '@/components/ui/theme';
import { MATERIAL_KINDS, type MaterialContent } from '@/types/material';

export default function MaterialsRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const kind = MATERIAL_KINDS.find((value) => value === params.kind) ?? 'image';
  const [selectedContent, setSelectedContent] = useState<MaterialContent | null>(null);

  return (
    <Screen title={t('materials.title')} isScrollable={false}>
      <ScrollView
        contentContainerStyle={[layout.screenContent, layout.floatingActionInset]}
        keyboardShouldPersistTaps="handled"
      >
        <MaterialBrowser
          kind={kind}
          onChangeKind={(value) => router.setParams({ kind: value })}
          onSelect={setSelectedContent}
        />
      </ScrollView>
      <AddMaterialButton kind={kind} />
      {selectedContent && (
        <MaterialSheet content={selectedContent} onClose={() => setSelectedContent(null)} />
      )}
    </Screen>
  );
}
