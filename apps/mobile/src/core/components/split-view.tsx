import { type Href, router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useDiscardConfirmation } from '../feedback/use-feedback';
import { PaneChangesContext } from '../navigation/pane-changes';
import { ScreenKindContext } from '../navigation/screen-kind';
import { sizes } from '../theme/theme';
import { createThemedStyles } from '../theme/use-app-theme';
import { useBreakpoint } from '../theme/use-breakpoint';
import { Column } from './layout';

export interface ListSelection {
  readonly selectedId: string | null;
  readonly openItem: (id: string) => void;
}

interface SplitViewProps {
  readonly renderList: (selection: ListSelection) => ReactNode;
  readonly renderDetail: (id: string) => ReactNode;
  readonly getDetailHref: (id: string) => Href;
  /** Fills the detail pane while nothing is selected. */
  readonly emptyDetail: ReactNode;
}

/** Shows a detail beside its list on a wide screen, and pushes its route on a phone. */
export function SplitView({
  renderList,
  renderDetail,
  getDetailHref,
  emptyDetail,
}: SplitViewProps): ReactNode {
  const styles = useStyles();
  const { isWide } = useBreakpoint();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const confirmDiscard = useDiscardConfirmation();

  const selectItem = (id: string): void => {
    if (hasUnsavedChanges && id !== selectedId)
      confirmDiscard(() => setSelectedId(id));
    else setSelectedId(id);
  };

  // Rotating a tablet must not unmount a pane with unsaved changes.
  if (!isWide && !hasUnsavedChanges)
    return renderList({
      selectedId: null,
      openItem: (id) => router.push(getDetailHref(id)),
    });
  return (
    <Column fill style={styles.panes}>
      <Column style={styles.list}>
        {renderList({ selectedId, openItem: selectItem })}
      </Column>
      <ScreenKindContext value="pane">
        <PaneChangesContext value={setHasUnsavedChanges}>
          <Column fill key={selectedId}>
            {selectedId === null ? emptyDetail : renderDetail(selectedId)}
          </Column>
        </PaneChangesContext>
      </ScreenKindContext>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panes: { flexDirection: 'row', backgroundColor: colors.background },
  list: {
    width: sizes.sidePanelWidth,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
}));
