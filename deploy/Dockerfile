# Build from the repository's root: docker build -f deploy/Dockerfile .
FROM node:24-slim AS manifests
WORKDIR /wayfellow
COPY .npmrc package.json package-lock.json ./
COPY app/package.json app/
COPY core/package.json core/
COPY dev/package.json dev/
COPY server/package.json server/

FROM manifests AS build
RUN npm ci --workspace server --include-workspace-root
COPY tsconfig.base.json ./
COPY core core/
COPY server server/
RUN npm run build

FROM manifests
ENV NODE_ENV=production
RUN npm ci --workspace server --omit dev --cache .npm && rm -r .npm
COPY server/migrations server/migrations/
COPY --from=build /wayfellow/server/dist server/dist/
USER node
EXPOSE 3000
HEALTHCHECK --start-period=1m CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
# Not through npm, so that the server gets the stop signal and finishes its requests.
CMD ["node", "--enable-source-maps", "server/dist/index.js"]
