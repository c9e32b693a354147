import type { ComponentProps, ReactElement } from 'react';
import { AppText } from '../common/AppText';

/** Text in a chart or calendar column, which is too narrow for it to grow to 200%. */
export function ChartLabel(props: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText color="textSecondary" maxFontSizeMultiplier={1.3} variant="captionStrong" {...props} />
  );
}
