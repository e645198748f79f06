// MCP tool annotations. All four hints are set, because the protocol's defaults are destructive and open-world.

export const READ_ANNOTATIONS = {
  readOnlyHint: true,
  destructiveHint: false,
  idempotentHint: true,
  openWorldHint: false,
};

// Idempotent because `requestId` is among the arguments.
export const CREATE_ANNOTATIONS = { ...READ_ANNOTATIONS, readOnlyHint: false };

export const OVERWRITE_ANNOTATIONS = { ...CREATE_ANNOTATIONS, destructiveHint: true };
