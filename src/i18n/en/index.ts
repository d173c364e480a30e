import { auth } from './auth';
import { bills } from './bills';
import { common } from './common';
import { consumption } from './consumption';
import { errors } from './errors';
import { home } from './home';
import { messages } from './messages';
import { notifications } from './notifications';
import { profile } from './profile';
import { supplies } from './supplies';

export const en = {
	auth,
	bills,
	common,
	consumption,
	errors,
	home,
	messages,
	notifications,
	profile,
	supplies,
};
