import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CleanCopy from '@/components/Mistake/CleanCopy';
import DueLabel from '@/components/Mistake/DueLabel';
import QuestionActions from '@/components/Mistake/QuestionActions';
import QuestionAnswer from '@/components/Mistake/QuestionAnswer';
import QuestionHeader from '@/components/Mistake/QuestionHeader';
import StoredImage from '@/components/Mistake/StoredImage';
import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';
import SectionHeader from '@/components/ui/SectionHeader';
import Tag from '@/components/ui/Tag';
import { layout } from '@/components/ui/theme';
import { useToday } from '@/hooks/useToday';
import { navigateBack } from '@/utils/navigation';

import AnswerActions from './AnswerActions';
import type { QuestionProps } from './QuestionRoute';
import ReviewHistory from './ReviewHistory';

export default function QuestionDetail({ question }: QuestionProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { id, grade, reason, thumbnailPath } = question;

  const footer = (
    <QuestionActions ids={[id]} onDeleted={navigateBack}>
      <Button
        label={t('common.edit')}
        variant="secondary"
        onPress={() => router.navigate(`/mistake/${id}/edit`)}
        style={layout.fill}
      />
    </QuestionActions>
  );

  return (
    <Screen title={t('mistakes.detail.title')} footer={footer}>
      <Card>
        <QuestionHeader
          question={question}
          caption={`${t('common.gradeName', { grade })} · ${t(`mistakes.reasons.${reason}`)}`}
        />
        <CleanCopy question={question} />
        <View style={layout.wrappingRow}>
          <DueLabel nextReviewAt={question.nextReviewAt} today={today} />
          {question.tags.map((tag) => (
            <Tag key={tag} label={tag} />
          ))}
        </View>
        <QuestionAnswer question={question} />
        <AnswerActions question={question} />
      </Card>

      {thumbnailPath !== null && (
        <>
          <SectionHeader title={t('mistakes.detail.originalPhoto')} />
          <Card>
            <StoredImage path={thumbnailPath} label={t('mistakes.detail.originalPhoto')} />
            <ListRow
              icon="eraser"
              tone="amber"
              title={t('mistakes.detail.cleanUp')}
              subtitle={t('mistakes.detail.cleanUpHint')}
              onPress={() => router.navigate(`/mistake/${id}/photo`)}
            />
          </Card>
        </>
      )}

      <Card>
        <ListRow
          icon="text-search"
          tone="blue"
          title={t('mistakes.detail.searchAgain')}
          subtitle={t('mistakes.detail.searchAgainHint')}
          onPress={() => router.navigate(`/mistake/${id}/search`)}
        />
        {question.text !== '' && (
          <ListRow
            icon="text-box-multiple-outline"
            tone="violet"
            title={t('mistakes.detail.similar')}
            subtitle={t('mistakes.detail.similarHint')}
            onPress={() => router.navigate(`/mistake/${id}/similar`)}
          />
        )}
      </Card>

      <SectionHeader title={t('mistakes.detail.history')} />
      <ReviewHistory question={question} />
    </Screen>
  );
}
