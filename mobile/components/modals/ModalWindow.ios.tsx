import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, View } from 'react-native';
import { useModalQueue } from '@/contexts/ModalQueueContext';
import type { ModalWindowProps } from './ModalWindow';

/** A null `content` removes the layer. */
type SetLayer = (id: string, content: ReactNode) => void;

const LayerContext = createContext<SetLayer | null>(null);

function LayerHost({ children }: PropsWithChildren): ReactNode {
  const [layers, setLayers] = useState(new Map<string, ReactNode>());
  const setLayer = useCallback<SetLayer>((id, content) => {
    setLayers((current) => {
      const updated = new Map(current).set(id, content);
      if (content === null) updated.delete(id);
      return updated;
    });
  }, []);

  return (
    <LayerContext value={setLayer}>
      {children}
      {[...layers].map(([id, content], index) => (
        <View
          key={id}
          aria-modal={index === layers.size - 1}
          className="absolute inset-0"
        >
          {content}
        </View>
      ))}
    </LayerContext>
  );
}

/** A portal: `children` get the contexts of the host, not of this component. */
function Layer({
  setLayer,
  children,
}: PropsWithChildren<{ setLayer: SetLayer }>): ReactNode {
  const id = useId();
  useLayoutEffect(() => setLayer(id, children), [setLayer, id, children]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayer(id, null);
  }, [setLayer, id]);
  return null;
}

function QueuedModal({ label, children }: ModalWindowProps): ReactNode {
  const enqueueModal = useModalQueue();
  const [isPresented, setIsPresented] = useState(false);
  useEffect(() => enqueueModal(() => setIsPresented(true)), [enqueueModal]);
  return (
    <Modal
      visible={isPresented}
      transparent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
    >
      <LayerHost>{children}</LayerHost>
    </Modal>
  );
}

/**
 * A nested window is a layer inside its parent's `Modal`. Dismissing a view controller that
 * presents another dismisses only that other, so two nested `Modal`s cannot close together.
 */
export function ModalWindow(props: ModalWindowProps): ReactNode {
  const setLayer = use(LayerContext);
  if (!props.visible) return null;
  return setLayer ? (
    <Layer setLayer={setLayer}>{props.children}</Layer>
  ) : (
    <QueuedModal {...props} />
  );
}
