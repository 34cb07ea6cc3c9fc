import { useMutation } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ApiError, getErrorMessage, isUnreachableError, useApi } from '@/core/api';
import { useCurrentUser } from '@/core/auth';
import { useTranslation } from '@/core/i18n';
import { usePull } from '@/core/sync';
import { CodeField, savePendingInvite, StepScreen, useIsSignedIn } from '@/features/auth';
import { Banner, Button, navigateBack, playHaptic, showToast } from '@/ui';

import { INVITE_CODE_LENGTH, parseInviteCode } from './invite-code';
import { InviteOfferCard } from './invite-offer-card';
import { useInviteOffer, type InviteOffer } from './use-invite-offer';

const REJECTION_STATUSES = new Set<number | null>([404, 409]);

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
  const { t } = useTranslation(['members', 'common']);
  const user = useCurrentUser();
  const api = useApi();
  const pull = usePull();
  const [code, setCode] = useState(linkCode);
  const [isIncomplete, setIsIncomplete] = useState(false);
  const offerQuery = useInviteOffer(code);
  const offer = offerQuery.data;
  const isMember = offer?.new_dogs.length === 0;

  useEffect(() => {
    // The keyboard would cover the offer and the button.
    if (offer) {
      Keyboard.dismiss();
    }
  }, [offer]);

  const join = useMutation({
    async mutationFn() {
      await api.post('/invites/accept', { body: { code } });
      return pull();
    },
    onError: () => playHaptic('error'),
  });
  // Retrying an unknown, used or expired code would only count as another failed attempt.
  const isCodeRejected =
    offerQuery.error instanceof ApiError && REJECTION_STATUSES.has(offerQuery.error.status);
  const isLoading = offerQuery.isFetching || join.isPending;

  function submitCode(): void {
    if (isLoading || isCodeRejected) {
      return;
    }
    if (code.length < INVITE_CODE_LENGTH) {
      setIsIncomplete(true);
    } else if (!offer) {
      void offerQuery.refetch();
    } else if (isMember) {
      openDogs(offer.dogs);
    } else {
      join.mutate(undefined, {
        onSuccess(isSynced) {
          showToast({ message: t('join.done') });
          openDogs(isSynced ? offer.new_dogs : []);
        },
      });
    }
  }

  function changeCode(text: string): void {
    if (!join.isPending) {
      setCode(parseInviteCode(text));
      setIsIncomplete(false);
      join.reset();
    }
  }

  const error = join.error ?? offerQuery.error;
  const isUnreachable = isUnreachableError(error);
  const codeError = error && !isUnreachable ? getErrorMessage(error) : undefined;
  const entryVariant = linkCode ? 'link' : 'code';
  const memberVariant = offer?.owner_id === user.id ? 'owner' : 'member';
  const variant = isMember ? memberVariant : entryVariant;
  const submitLabel = t(isMember ? 'join.open' : 'join.submit');
  return (
    <StepScreen
      icon={offer && !linkCode ? undefined : UsersThreeIcon}
      title={t(`join.${variant}.title`)}
      message={t(`join.${variant}.message`)}
      onBack={() => navigateBack()}
    >
      {/* An offer from a link replaces the field, unless the field has an error to show. */}
      {(!linkCode || !offer || codeError !== undefined) && (
        <CodeField
          label={t('invite.code')}
          error={isIncomplete ? t('join.incomplete') : codeError}
          value={code}
          onChangeText={changeCode}
          onSubmitEditing={submitCode}
          autoFocus={!linkCode}
          autoCapitalize="characters"
          autoComplete="off"
          returnKeyType="join"
        />
      )}
      {offer && <InviteOfferCard offer={offer} />}
      {isUnreachable && <Banner tone="danger" icon={WarningIcon} message={getErrorMessage(error)} />}
      <Button
        label={offerQuery.isError && !isCodeRejected ? t('common:retry') : submitLabel}
        isLoading={isLoading}
        isDisabled={isCodeRejected}
        onPress={submitCode}
      />
    </StepScreen>
  );
}

/** Opens the Dashboard of a single dog, and otherwise the Dog List. */
function openDogs([dog, ...otherDogs]: InviteOffer['dogs']): void {
  if (dog && otherDogs.length === 0) {
    router.replace(`/dogs/${dog.id}`);
  } else {
    router.dismissTo('/');
  }
}
