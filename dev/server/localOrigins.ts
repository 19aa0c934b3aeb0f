/** Pages served from this computer, on any port. */
export const LOCAL_ORIGINS = [/^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/];
