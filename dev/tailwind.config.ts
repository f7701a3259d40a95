import config from '../tailwind.config';

export default {
  ...config,
  content: [...config.content.map((pattern) => `../${pattern}`), './**/*.tsx'],
};
