import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import GradeSelect from '@/components/Study/GradeSelect';
import Card from '@/components/ui/Card';
import IconButton from '@/components/ui/IconButton';
import SegmentedControl from '@/components/ui/SegmentedControl';
import Select from '@/components/ui/Select';
import { layout } from '@/components/ui/theme';
import { loadEditions } from '@/study/chinese/content';
import { formatLessonTitle } from '@/study/chinese/lessons';

import { useLesson } from './useLesson';

export default function LessonPicker() {
  const { t } = useTranslation();
  const { edition, grade, volumes, volume, lesson, selectEdition, selectLesson } = useLesson();
  const { lessons } = volume;
  const lessonIndex = lessons.indexOf(lesson);

  return (
    <Card style={layout.column}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Select
            label={t('chinese.edition')}
            options={loadEditions().map(({ id, name }) => ({ value: id, label: name }))}
            value={edition.id}
            onChange={selectEdition}
          />
        </View>
        <GradeSelect grades={edition.grades} value={grade} />
      </View>
      <SegmentedControl
        label={t('chinese.volume')}
        options={volumes.map((value) => ({ value, label: value.name }))}
        value={volume}
        onChange={(selectedVolume) => {
          if (selectedVolume !== volume) selectLesson(selectedVolume.lessons[0].id);
        }}
      />
      <View style={layout.row}>
        <IconButton
          icon="chevron-left"
          label={t('chinese.previousLesson')}
          isOutlined
          isDisabled={lessonIndex === 0}
          onPress={() => selectLesson(lessons[lessonIndex - 1].id)}
        />
        <View style={layout.fill}>
          <Select
            label={t('chinese.lesson')}
            options={lessons.map((option) => ({
              value: option.id,
              label: formatLessonTitle(option),
            }))}
            value={lesson.id}
            onChange={selectLesson}
          />
        </View>
        <IconButton
          icon="chevron-right"
          label={t('chinese.nextLesson')}
          isOutlined
          isDisabled={lessonIndex === lessons.length - 1}
          onPress={() => selectLesson(lessons[lessonIndex + 1].id)}
        />
      </View>
    </Card>
  );
}
