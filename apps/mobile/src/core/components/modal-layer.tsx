import { sortBy } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  use,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const LAYER_RANKS = { screen: 0, dialog: 1, overlay: 2 };

interface Layer {
  readonly id: string;
  readonly rank: number;
}

const LayerStackContext = createContext<
  readonly [Layer[], Dispatch<SetStateAction<Layer[]>>]
>([[], noop]);

/** Tracks which `ModalLayer` among its descendants is on top. */
export function LayerStack({ children }: PropsWithChildren): ReactNode {
  const layerState = useState<Layer[]>([]);
  return <LayerStackContext value={layerState}>{children}</LayerStackContext>;
}

/**
 * Fills its parent, and is hidden from screen readers while another layer
 * covers it. `aria-modal` does not do that on iOS or Android.
 */
export function ModalLayer({
  kind,
  style,
  ...viewProps
}: ViewProps & { readonly kind: keyof typeof LAYER_RANKS }): ReactNode {
  const id = useId();
  const [layers, setLayers] = use(LayerStackContext);
  useLayoutEffect(() => {
    const layer = { id, rank: LAYER_RANKS[kind] };
    setLayers((current) => sortBy([...current, layer], ['rank']));
    return () =>
      setLayers((current) => current.filter((other) => other !== layer));
  }, [id, kind, setLayers]);

  const isCovered = layers.slice(0, -1).some((layer) => layer.id === id);
  // `inert` keeps a browser's Tab key out of the layer.
  const hidingProps = { 'aria-hidden': isCovered, inert: isCovered };
  return (
    <View
      {...viewProps}
      {...hidingProps}
      collapsable={false}
      style={[StyleSheet.absoluteFill, style]}
    />
  );
}
