import { useMutation } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useEffect, useState, type ReactElement } from 'react';

import { getErrorMessage, useApi } from '@/core/api';
import { useTranslation } from '@/core/i18n';
import { usePull } from '@/core/sync';
import { CodeField, savePendingInvite, StepScreen, useIsSignedIn } from '@/features/auth';
import { Button, navigateBack, playHaptic, showToast } from '@/ui';

import { INVITE_CODE_LENGTH, parseInviteCode } from './invite-code';

export function JoinScreen(): ReactElement {
  return <JoinForm linkCode="" />;
}

/** The target of an invite link, which may be opened before sign-in. */
export function InviteLinkScreen(): ReactElement {
  const code = parseInviteCode(useLocalSearchParams<{ code: string }>().code);
  const isSignedIn = useIsSignedIn();

  useEffect(() => {
    if (!isSignedIn) {
      void savePendingInvite(code);
    }
  }, [code, isSignedIn]);

  return isSignedIn ? <JoinForm key={code} linkCode={code} /> : <Redirect href="/welcome?invited=1" />;
}

function JoinForm({ linkCode }: { linkCode: string }): ReactElement {
  const { t } = useTranslation('members');
  const api = useApi();
  const pull = usePull();
  const [code, setCode] = useState(linkCode);
  const [isIncomplete, setIsIncomplete] = useState(false);

  const join = useMutation({
    async mutationFn() {
      const member = await api.post('/invites/accept', { body: { code } });
      return { member, isSynced: await pull() };
    },
    onError: () => playHaptic('error'),
  });

  function submitCode(): void {
    setIsIncomplete(code.length < INVITE_CODE_LENGTH);
    if (code.length < INVITE_CODE_LENGTH || join.isPending) {
      return;
    }
    join.mutate(undefined, {
      onSuccess({ member, isSynced }) {
        showToast({ message: t(member.role === 'owner' ? 'join.ownInvite' : 'join.done') });
        if (isSynced) {
          router.replace(`/dogs/${member.dog_id}`);
        } else {
          router.dismissTo('/');
        }
      },
    });
  }

  function changeCode(text: string): void {
    if (!join.isPending) {
      setCode(parseInviteCode(text));
      setIsIncomplete(false);
      join.reset();
    }
  }

  const requestError = join.error ? getErrorMessage(join.error) : undefined;
  return (
    <StepScreen
      icon={UsersThreeIcon}
      title={t(linkCode ? 'join.invitedTitle' : 'join.title')}
      message={t(linkCode ? 'join.invitedMessage' : 'join.message')}
      onBack={() => navigateBack()}
    >
      <CodeField
        label={t('invite.code')}
        error={isIncomplete ? t('join.incomplete') : requestError}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
        autoFocus={!linkCode}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="join"
      />
      <Button label={t('join.submit')} isLoading={join.isPending} onPress={submitCode} />
    </StepScreen>
  );
}
