import appConfig from '../frontend/tailwind.config';

export default { ...appConfig, content: ['../frontend/src/**/*.{ts,tsx}', './src/**/*.{ts,tsx}'] };
