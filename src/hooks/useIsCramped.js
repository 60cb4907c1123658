import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 300;

/** Whether text is so large for the screen that icons should give way, and columns should stack. */
export const useIsCramped = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
};
