import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExamPaper } from '@/api/bankApi';
import LoadingState from '@/components/ui/LoadingState';
import { useAppDispatch } from '@/hooks/redux';
import { downloadPaper } from '@/redux/papersSlice';
import { showErrorToast } from '@/utils/toast';

interface PaperDownloadProps {
  paper: ExamPaper;
  onClose: () => void;
}

export function openPaper({ id }: ExamPaper): void {
  router.navigate({ pathname: '/study/paper/[id]', params: { id } });
}

/** Downloads `paper` while it is mounted, then opens it. Unmounting aborts the download. */
export default function PaperDownload({ paper, onClose }: PaperDownloadProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState(0);
  const handleFinish = useEffectEvent(onClose);

  useEffect(() => {
    const download = dispatch(downloadPaper({ paper, onProgress: setProgress }));
    void download.then((action) => {
      if (downloadPaper.fulfilled.match(action)) openPaper(paper);
      else if (action.meta.aborted) return;
      else showErrorToast(action.error);
      handleFinish();
    });
    return () => download.abort();
  }, [dispatch, paper]);

  return <LoadingState message={t('papers.downloading')} progress={progress} onCancel={onClose} />;
}
