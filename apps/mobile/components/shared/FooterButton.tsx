import { BottomBar, Button } from '@waxwing/ui';
import type { ComponentProps, ReactElement } from 'react';

/** A screen's only action, for its `footer`. */
export function FooterButton(props: ComponentProps<typeof Button>): ReactElement {
  return (
    <BottomBar hasDivider={false} stacksAtLargeText>
      <Button {...props} isFlexible />
    </BottomBar>
  );
}
