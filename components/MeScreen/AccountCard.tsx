import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { selectUser, signOut } from '@/redux/accountSlice';
import { showToast } from '@/utils/toast';

export default function AccountCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);

  async function handleSignOut() {
    await dispatch(signOut()).unwrap();
    showToast('success', t('me.signedOut'));
  }

  if (user === null) {
    return (
      <Card>
        <ListRow
          icon="account-outline"
          tone="coral"
          title={t('me.signedOutTitle')}
          subtitle={t('me.signedOutMessage')}
        />
        <Button label={t('common.signIn')} onPress={() => router.navigate('/sign-in')} />
      </Card>
    );
  }
  return (
    <Card>
      <ListRow icon="account-check" title={user.email} subtitle={t('me.signedInMessage')} />
      <Button label={t('me.signOut')} variant="secondary" onPress={handleSignOut} />
    </Card>
  );
}
