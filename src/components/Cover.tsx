import { Modal, type ModalProps } from 'react-native';

/** A see-through window over the whole screen. Left to its default, it would turn a sideways iPhone upright. */
export function Cover(props: Pick<ModalProps, 'aria-label' | 'onRequestClose' | 'children'>) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...props}
    />
  );
}
