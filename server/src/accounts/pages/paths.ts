export const AUTH_BASE_PATH = '/auth';

export const PAGE_PATHS = {
  signIn: '/auth/sign-in',
  signUp: '/auth/sign-up',
  demo: '/auth/demo',
  forgotPassword: '/auth/forgot-password',
  newPassword: '/auth/new-password',
  refused: '/auth/refused',
  styles: '/auth/pages.css',
  script: '/auth/pages.js',
} as const;
