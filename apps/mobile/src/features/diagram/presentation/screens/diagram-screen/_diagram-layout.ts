import type { EdgeInsets } from 'react-native-safe-area-context';

import type { PixelRange } from '@/core/chart/axis-window';
import type { Size } from '@/core/chart/use-layout-size';
import { sizes, spacing } from '@/core/theme/theme';

import {
  createHorizontalLanes,
  createVerticalLanes,
  type LiveDiagramLanes,
} from '../../components/canvas/lanes';

const SHEET_HEIGHT_RATIO = 0.32;
const MAX_PANEL_WIDTH_RATIO = 0.42;
const SEARCH_CLEARANCE_PX = 96;
const CONTROLS_CLEARANCE_PX = 84;
const EXPANDED_SHEET_TOP_PX = 128;
/** A keyboard and a banner can leave less, which would reverse the axis and the snap points. */
const MIN_PORTRAIT_HEIGHT_PX = 300;
const END_CLEARANCE_PX = 88;

export interface DiagramLayout {
  readonly lanes: LiveDiagramLanes;
  /** The part of the canvas that no panel covers. */
  readonly pixels: PixelRange;
  /** Zero when the panel is a bottom sheet. */
  readonly sidePanelWidth: number;
  readonly sheetHeight: number;
  readonly expandedSheetHeight: number;
}

/** Chainage runs along the long axis of the screen. */
export function createDiagramLayout(
  { width, height }: Size,
  insets: EdgeInsets,
  isLandscape: boolean
): DiagramLayout {
  if (isLandscape) {
    const sidePanelWidth = Math.min(
      sizes.sidePanelWidth,
      width * MAX_PANEL_WIDTH_RATIO
    );
    return {
      lanes: createHorizontalLanes(height),
      pixels: {
        startPx: insets.left + sidePanelWidth + spacing.xxl + spacing.xl,
        endPx: width - insets.right - END_CLEARANCE_PX,
      },
      sidePanelWidth,
      sheetHeight: 0,
      expandedSheetHeight: 0,
    };
  }
  const portraitHeight = Math.max(height, MIN_PORTRAIT_HEIGHT_PX + insets.top);
  const sheetHeight = Math.round(portraitHeight * SHEET_HEIGHT_RATIO);
  return {
    lanes: createVerticalLanes(width),
    pixels: {
      startPx: portraitHeight - sheetHeight - CONTROLS_CLEARANCE_PX,
      endPx: insets.top + SEARCH_CLEARANCE_PX,
    },
    sidePanelWidth: 0,
    sheetHeight,
    expandedSheetHeight: portraitHeight - insets.top - EXPANDED_SHEET_TOP_PX,
  };
}
