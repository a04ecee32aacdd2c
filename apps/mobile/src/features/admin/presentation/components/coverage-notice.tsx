import {
  type ChainageRange,
  formatChainageRange,
  type LineExtent,
  MAX_FIX_OFFSET_M,
  measureOffsetM,
} from '@railhead/domain';
import type { ReactNode } from 'react';

import { Notice } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';

interface CoverageNoticeProps {
  readonly line: LineExtent;
  readonly alignmentRange: ChainageRange | null;
}

/** Warns when fixes at an end of the line would be rejected as off the alignment. */
export function CoverageNotice({
  line,
  alignmentRange,
}: CoverageNoticeProps): ReactNode {
  if (!alignmentRange) return null;
  const gapM = Math.max(
    measureOffsetM(line.startKm, alignmentRange.fromKm),
    measureOffsetM(alignmentRange.toKm, line.endKm)
  );
  if (gapM <= MAX_FIX_OFFSET_M) return null;

  const range = formatChainageRange(alignmentRange);
  return (
    <Notice
      tone="warning"
      message={formatMessage('admin.alignment.partial', { range })}
    />
  );
}
