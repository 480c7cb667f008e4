/** Requests a sign-in mail, and returns it with its `code` and `linkToken`. */
export async function requestSignInMail(server, email, fields) {
  await server
    .request()
    .post('/auth/link')
    .send({email, ...fields})
    .expect(202);
  const mail = server.mails.findLast(({to}) => to === email.trim().toLowerCase());
  return {...mail, code: mail.text.match(/^\d{8}$/m)[0], linkToken: mail.text.match(/\/a\/(\S+)/)[1]};
}

/** Returns `{token, user}`. */
export async function signInByCode(server, email) {
  const {code} = await requestSignInMail(server, email);
  return (await server.request().post('/auth/verify').send({email, code}).expect(200)).body;
}
