export { NotFoundScreen as default } from '@/screens/trouble/not-found-screen';
