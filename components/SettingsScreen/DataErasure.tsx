import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from '@/components/ui/ConfirmSheet';
import ListRow from '@/components/ui/ListRow';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { useRecordCounts } from '@/hooks/useRecordCounts';
import { deleteAccount, eraseLocalData, selectUser } from '@/redux/accountSlice';
import { getErrorCode } from '@/utils/errors';
import { showToast } from '@/utils/toast';

/** `unconfirmed` follows a deletion request that the server did not acknowledge. */
type Confirmation = 'eraseData' | 'deleteAccount' | 'unconfirmed';

export default function DataErasure() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const counts = useRecordCounts();
  const [sheet, setSheet] = useState<{ confirmation: Confirmation; isVisible: boolean }>({
    confirmation: 'eraseData',
    isVisible: false,
  });
  const { confirmation } = sheet;

  function openSheet(nextConfirmation: Confirmation) {
    setSheet({ confirmation: nextConfirmation, isVisible: true });
  }

  /** Leaves the sheet open when it has moved on to another confirmation. */
  function handleClose() {
    setSheet((latestSheet) =>
      latestSheet === sheet ? { confirmation, isVisible: false } : latestSheet,
    );
  }

  async function handleConfirm() {
    if (confirmation === 'deleteAccount') {
      const result = await dispatch(deleteAccount());
      if (deleteAccount.rejected.match(result)) {
        // After a 401 the user signs in and confirms again.
        if (getErrorCode(result.error) !== 'unauthorized') openSheet('unconfirmed');
        return;
      }
    }
    await dispatch(eraseLocalData()).unwrap();
    showToast(
      'success',
      t(confirmation === 'deleteAccount' ? 'me.erasure.accountDeleted' : 'me.erasure.dataErased'),
    );
    router.dismissTo('/');
  }

  return (
    <>
      <ListRow
        icon="cellphone-remove"
        tone="amber"
        title={t('me.erasure.eraseData.action')}
        subtitle={t('me.erasure.eraseData.subtitle')}
        onPress={() => openSheet('eraseData')}
      />
      {user && (
        <ListRow
          icon="account-remove-outline"
          tone="coral"
          title={t('me.erasure.deleteAccount.action')}
          subtitle={user.email}
          onPress={() => openSheet('deleteAccount')}
        />
      )}
      {counts && (
        <ConfirmSheet
          title={t(`me.erasure.${confirmation}.title`)}
          message={`${t(`me.erasure.${confirmation}.message`, { email: user?.email })}\n\n${t('me.erasure.records', counts)}`}
          confirmLabel={t(`me.erasure.${confirmation}.action`)}
          isVisible={sheet.isVisible}
          onConfirm={handleConfirm}
          onClose={handleClose}
        />
      )}
    </>
  );
}
