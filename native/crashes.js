import { implementCrashes } from '../src/services/crashes';

export const createCrashes = () =>
  implementCrashes({
    watch: listener => {
      const standard = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((error, isFatal) => {
        // Told that it is not fatal, React Native logs the error and leaves the app running.
        standard(error, false);
        if (isFatal) {
          listener(error);
        }
      });
      return () => ErrorUtils.setGlobalHandler(standard);
    },
  });
