import { joinParts } from '@yardbook/core/text/joinParts';
import { COMPACT_FONT_SCALE_LIMIT } from '../../theme';
import { AppText } from '../../ui/AppText';
import { ProgressIndicator } from '../../ui/ProgressIndicator';
import { Column } from '../../ui/Stack';

const STEP_COUNT = 4;

export function StepProgress({ step, details }: { step: number; details: string[] }) {
  const label = `Step ${step} of ${STEP_COUNT}`;
  return (
    <Column gap="sm">
      <ProgressIndicator label={label} fraction={step / STEP_COUNT} />
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={2}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {joinParts([label, ...details])}
      </AppText>
    </Column>
  );
}
