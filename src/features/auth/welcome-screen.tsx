import { useState, type ReactElement } from 'react';

import { useSession } from '@/core/auth';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { SignUpSteps } from './sign-up-steps';
import type { SentCode } from './use-email-code';

export function WelcomeScreen(): ReactElement {
  const { user, isTokenExpired } = useSession();
  return user?.display_name === '' && !isTokenExpired ? <SignUpSteps /> : <SignInSteps />;
}

function SignInSteps(): ReactElement {
  const [defaultEmail, setDefaultEmail] = useState('');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  if (!sentCode) {
    return <EmailStep defaultEmail={defaultEmail} onSent={setSentCode} />;
  }
  return (
    <CodeStep
      sentCode={sentCode}
      onResent={setSentCode}
      onBack={() => {
        setDefaultEmail(sentCode.email);
        setSentCode(null);
      }}
    />
  );
}
