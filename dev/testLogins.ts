/** They sign in through the real code flow, but are never rate-limited. Sandbox billing grants Pro. */
export const TEST_LOGINS = { free: 'free@example.test', pro: 'pro@example.test' } as const;
