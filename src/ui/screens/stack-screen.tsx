import type { ReactElement } from 'react';

import { ScreenLayout, type ScreenLayoutProps } from './screen-layout';
import { StackHeader, type StackHeaderProps } from './stack-header';

export type StackScreenProps = StackHeaderProps & ScreenLayoutProps;

export function StackScreen({
  title,
  subtitle,
  actions,
  fallbackHref,
  onBack,
  ...layoutProps
}: StackScreenProps): ReactElement {
  return (
    <ScreenLayout
      {...layoutProps}
      header={<StackHeader {...{ title, subtitle, actions, fallbackHref, onBack }} />}
    />
  );
}
