export { TemplateScreen } from '../template/TemplateScreen';
