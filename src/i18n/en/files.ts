export const files = {
  tooLarge: "This file is larger than the limit of {{limit}} MB",
  unreadable: "This file could not be read",
  shareFailed: "The file could not be shared. The phone's storage may be full.",
} as const;
