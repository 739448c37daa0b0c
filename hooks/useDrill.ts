import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { buildArithmeticStrip } from '@/stripBuilders/study/buildArithmeticStrip';
import { getGradePreset } from '@/study/arithmetic/drillSettings';
import { generateDrill } from '@/study/arithmetic/generateDrill';
import type { StripDocument } from '@/types/strip';

import { useDraft } from './useDraft';
import { useStudyGrade } from './useStudyGrade';

type Sheet =
  { document: StripDocument; errorMessage?: undefined } | { document: null; errorMessage: string };

/** The arithmetic settings that are remembered for the user's grade, and sheets made from them. */
export function useDrill() {
  const { t } = useTranslation();
  const { grade } = useStudyGrade();
  const preset = useMemo(() => getGradePreset(grade), [grade]);
  const {
    draft: settings,
    updateDraft: updateSettings,
    resetDraft: resetSettings,
  } = useDraft(`arithmetic:${grade}`, preset);

  function createSheet(seed: number): Sheet {
    const drill = generateDrill(settings, seed);
    const { maxValue } = settings;
    switch (drill.status) {
      case 'noOperation':
        return { document: null, errorMessage: t('arithmetic.noOperation') };
      case 'emptyPool':
        return { document: null, errorMessage: t('arithmetic.emptyPool', { maxValue }) };
      case 'generated':
        return {
          document: buildArithmeticStrip(drill.problems, settings, {
            title: t('arithmetic.title'),
            subtitle: `${t('common.gradeName', { grade })} · ${t('arithmetic.rangeName', { maxValue })}`,
            time: t('arithmetic.time'),
            score: t('arithmetic.score'),
            answers: t('study.answers'),
          }),
        };
    }
  }

  return { settings, updateSettings, resetSettings, createSheet };
}
