import type { ComponentProps, ReactElement } from 'react';
import { AppText } from './AppText';

/** A hand-lettered title that screen readers list as a heading. */
export function Heading(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText accessibilityRole="header" variant="sectionTitle" {...props} />;
}
