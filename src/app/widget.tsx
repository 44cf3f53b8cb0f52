export { WidgetLanding as default } from '@/screens/home/widget-landing';
