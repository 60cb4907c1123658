import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 300;
const ROOMY_HEIGHT = 640;

/** Whether text is so large for the screen that icons should give way, and columns should stack. */
export const useIsCramped = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
};

/** Whether a large picture would push the text under it out of sight. */
export const useIsShort = () => {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_HEIGHT;
};
