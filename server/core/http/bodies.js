import { isUtf8 } from 'node:buffer';
import { LIMITS } from '@cadran/common/limits.js';
import express from 'express';
import { ApiError, tooLarge, validate } from '../errors.js';

const malformed = () => new ApiError(422, 'malformed');

const parseJson = express.json({
  limit: LIMITS.jsonBytes,
  verify(req, res, bytes, charset) {
    // Decoding would put a question mark in the place of each accent, and that would be stored.
    if (charset === 'utf-8' && !isUtf8(bytes)) throw malformed();
  },
});

// By itself, the parser reads a body to its end before saying that it is too large.
const readJson = (req, res) =>
  new Promise((resolve, reject) => {
    if (req.headers['content-length'] > LIMITS.jsonBytes) throw tooLarge();
    parseJson(req, res, (error) => (error ? reject(error) : resolve()));
    let size = 0;
    req.on(
      'data',
      ({ length }) => size <= LIMITS.jsonBytes && (size += length) > LIMITS.jsonBytes && reject(tooLarge()),
    );
  });

export async function jsonBody(schema, req, res) {
  const type = req.is('json');
  if (type === null || req.headers['content-length'] === '0') return validate(schema, {});
  if (!type) throw malformed();
  await readJson(req, res);
  const { body } = req;
  // The parser skips the body of a sender that has already hung up, which must not pass for an empty one.
  if (!body) throw malformed();
  // What the schema leaves out can take twenty times its size, for as long as the request waits.
  req.body = undefined;
  return validate(schema, body);
}

export function rawBody(req, res) {
  // What a refusal leaves unread is drained, since closing the connection could lose the answer.
  res.on('finish', () => req.resume());
  const length = req.headers['content-length'];
  return { pieces: req.iterator({ destroyOnReturn: false }), length: length && Number(length) };
}
