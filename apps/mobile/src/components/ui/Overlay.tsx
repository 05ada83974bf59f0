import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { Modal } from 'react-native';
import { Locked } from './Locked';

/** Tells the overlay underneath, if there is one, whether it is covered. */
const Cover = createContext<(covered: boolean) => void>(() => undefined);

interface Props {
  label: string;
  transparent?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Lies over the screen. It holds and returns the focus, and closes on Escape and on Android's Back. */
export function Overlay({ label, transparent, onClose, children }: Props): ReactNode {
  const coverLower = use(Cover);
  const [covered, setCovered] = useState(false);
  useEffect(() => {
    coverLower(true);
    return () => coverLower(false);
  }, [coverLower]);
  return (
    <Modal
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      <Cover value={setCovered}>
        <Locked value={false}>{children}</Locked>
      </Cover>
    </Modal>
  );
}
