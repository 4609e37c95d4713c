/** The e-mail that carries a sign-in code. Phones offer a code for autofill when it is named so. */
export function signInMail(code, minutes) {
  const advice = `It works once, for ${minutes} minutes. If you didn't ask for it, you can ignore this e-mail.`;
  return {
    subject: `${code} is your Fole sign-in code`,
    text: `Your Fole sign-in code is ${code}\n\n${advice}\n`,
    html: `<div style="font-family: sans-serif; max-width: 420px; margin: auto">
<h2>Mir&euml; se vjen!</h2>
<p>Your Fole sign-in code is</p>
<p style="font-size: 32px; font-weight: bold; letter-spacing: 6px">${code}</p>
<p>${advice}</p>
</div>`,
  };
}
