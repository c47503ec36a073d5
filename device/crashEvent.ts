import type { ErrorEvent, StackFrame } from '@sentry/react-native';

const FAULT_KINDS = ['unhandled', 'sync', 'render'] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

const ERROR_CLASS = /^\w*Error$/;
const CODE_FILE = /^[\w.-]+\.(js|tsx?|bundle|jsbundle)$/;
const FUNCTION_NAME = /^[\w$.<>]+$/;

/** A line of a long message can pass for a frame, so a frame must name code that it does not. */
function allowedFrames(frames: StackFrame[], message: string): StackFrame[] {
  return frames.flatMap(({ filename = '', function: name = '', lineno, colno }) => {
    const file = filename.replace(/[?#].*/, '').replace(/.*\//, '');
    if (!CODE_FILE.test(file) || message.includes(file)) return [];
    const safeName = FUNCTION_NAME.test(name) ? name : '?';
    return [{ filename: `app:///${file}`, function: safeName, lineno, colno }];
  });
}

/**
 * Builds the report afresh from what can hold no one's data: the error's class, the kind of fault
 * and positions in the code. The message is left out, since it may quote a name or a note.
 */
export function allowedEvent(event: ErrorEvent): ErrorEvent {
  const { type = '', value = '', stacktrace } = event.exception?.values?.at(-1) ?? {};
  const kind = FAULT_KINDS.find((known) => known === event.tags?.kind) ?? 'unhandled';
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: 'javascript',
    level: event.level,
    release: event.release,
    environment: event.environment,
    tags: { kind },
    exception: {
      values: [
        {
          type: ERROR_CLASS.test(type) ? type : 'Error',
          value: kind,
          stacktrace: { frames: allowedFrames(stacktrace?.frames ?? [], value) },
        },
      ],
    },
  };
}
