import {
	companyDetailsSchema,
	contactDetailsSchema,
	credentialsSchema,
	personalDetailsSchema,
	registrationSchema,
} from '../validation';

const fields = {
	...registrationSchema.shape,
	...personalDetailsSchema.shape,
	...companyDetailsSchema.shape,
	...contactDetailsSchema.shape,
	currentPassword: credentialsSchema.shape.password,
};

test.each([
	['customerCode', ' 00 100-a1 ', '00100-A1'],
	['taxCode', ' rss mra 70a01 z50qq ', 'RSSMRA70A01Z50QQ'],
	['taxCode', '01234560017', '01234560017'],
	['taxCode', 'ITLMRA70A01F205X', 'ITLMRA70A01F205X'],
	['taxId', 'it 01234560017', '01234560017'],
	['vatNumber', 'IT 01234560017', '01234560017'],
	['phone', '+39 333 123 4567', '+393331234567'],
	['phone', '02.12-34', '021234'],
	['phone', '123456789012345', '123456789012345'],
	['email', ' Giulia@Example.COM ', 'giulia@example.com'],
	['email', 'niccolò@caffè.it', 'niccolò@caffè.it'],
	['firstName', ' Anna Maria ', 'Anna Maria'],
	['companyName', ' ', ''],
	['postalAddress', 'Via Roma 1\r\n00100 Roma\n', 'Via Roma 1 00100 Roma'],
	['password', ' spaced ', ' spaced '],
	['currentPassword', 'short', 'short'],
] as const)('%s accepts %j as %j', (name, input, expected) => {
	expect(fields[name].parse(input)).toBe(expected);
});

test.each([
	['customerCode', ' ', 'required'],
	['customerCode', '001/23', 'invalid'],
	['taxCode', 'RSSMRA70A01F205', 'invalid'],
	['taxCode', '0123456001', 'invalid'],
	['vatNumber', '', 'required'],
	['vatNumber', 'RSSMRA70A01F205X', 'invalid'],
	['phone', '12ab', 'invalid'],
	['phone', '12345', 'invalid'],
	['phone', '1234567890123456', 'invalid'],
	['phone', '39+3331234567', 'invalid'],
	['email', 'giulia@example', 'invalid'],
	['email', 'giulia esempio@example.com', 'invalid'],
	['lastName', '  ', 'required'],
	['password', '', 'required'],
	['password', '1234567', 'too_short'],
] as const)('%s refuses %j as %s', (name, input, expectedCode) => {
	const { error } = fields[name].safeParse(input);

	expect(error?.issues.map((issue) => issue.message)).toEqual([expectedCode]);
});

test.each([
	['firstName', 100],
	['companyName', 200],
	['postalAddress', 300],
	['password', 128],
] as const)('%s has at most %i characters', (name, maxLength) => {
	expect(fields[name].safeParse('a'.repeat(maxLength)).success).toBe(true);
	expect(fields[name].safeParse('a'.repeat(maxLength + 1)).error?.issues[0]?.message).toBe(
		'too_long'
	);
});
