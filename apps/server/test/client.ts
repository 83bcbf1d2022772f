export const PASSWORD = 'lane-four-finals';

export function clientOf(app, token) {
  const call = (method) => async (path, body, headers) => {
    const response = await app.request(`/api${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: body && JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  };
  return {
    get: call('GET'),
    put: call('PUT'),
    post: call('POST'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** An account's client, with the header that names another account's space. */
export function inSpaceOf(owner, account) {
  const header = { 'Swimtrack-Space': owner.user.id };
  const methods = ['get', 'put', 'post', 'patch', 'delete'].map((method) => [
    method,
    (path, body, headers) => account[method](path, body, { ...header, ...headers }),
  ]);
  return { ...account, ...Object.fromEntries(methods) };
}

export async function join(owner, account) {
  const { code } = (await owner.post('/users/me/invites')).body;
  await account.post(`/invites/${code}/accept`);
  return inSpaceOf(owner, account);
}
