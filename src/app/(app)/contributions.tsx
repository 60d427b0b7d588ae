export { ContributionsScreen as default } from '../../features/contributions/contributions-screen';
