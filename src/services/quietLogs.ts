// A release build's logs can be read over a cable, and its crash logs may go to Apple. No idea may be in them.
import { outlineOf } from './errorOutline';

interface ExceptionsManager {
  unstable_setExceptionDecorator(
    decorate: (data: {
      id: number;
      isFatal: boolean;
      name: string | null;
      extraData: { rawStack?: string };
      originalMessage: string | null;
      message: string;
    }) => object,
  ): void;
}

export function keepWordsOutOfLogs(): void {
  if (__DEV__) return;
  const silenced = Object.entries(console)
    .filter(([, member]) => typeof member === 'function')
    .map(([name]) => [name, () => {}]);
  Object.assign(console, Object.fromEntries(silenced));

  // React hands its errors straight to this module, past ErrorUtils, and it has no public name.
  const exceptions: ExceptionsManager =
    // eslint-disable-next-line @react-native/no-deep-imports
    require('react-native/Libraries/Core/ExceptionsManager').default;
  exceptions.unstable_setExceptionDecorator(data => {
    const { kind, frames } = outlineOf({
      name: data.name,
      message: data.originalMessage ?? data.message,
      stack: data.extraData.rawStack,
    });
    return {
      id: data.id,
      isFatal: data.isFatal,
      message: kind,
      stack: frames.map(frame => ({
        file: 'main.jsbundle',
        methodName: frame.function,
        lineNumber: frame.line,
        column: frame.column,
      })),
    };
  });
}
