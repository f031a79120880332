// What may be told of an error. Its message can quote an idea, so only its kind and its frames are.

export interface Frame {
  function: string;
  line: number;
  column: number;
}

export interface ErrorOutline {
  kind: string;
  /** The innermost first. */
  frames: Frame[];
}

const KIND = /^(?:[A-Z][a-z]+){0,4}Error$/;
const BUNDLE_FRAME =
  /^ {4}at ([\w$.?]+) \((?:address at )?.*main\.jsbundle:(\d+):(\d+)\)$/gm;

export function outlineOf(error: unknown): ErrorOutline {
  const { name, message, stack } = Object(error) as Record<string, unknown>;
  // The stack opens with the message, and a line of that may look like a frame.
  const trace = String(stack).replace(String(message), '');
  return {
    kind: KIND.test(String(name)) ? String(name) : 'Error',
    frames: Array.from(
      trace.matchAll(BUNDLE_FRAME),
      ([, caller, line, column]) => ({
        function: caller,
        line: Number(line),
        column: Number(column),
      }),
    ),
  };
}
