# Build from the repository root: docker build -f deploy/Dockerfile .
FROM node:24-bookworm AS build
WORKDIR /app
COPY . .
RUN npm ci --workspace @casita/api
RUN npm run build
RUN npm prune --workspace @casita/api --omit dev

FROM node:24-bookworm-slim
WORKDIR /app
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/apps/api apps/api
RUN install -d -o node -g node -m 700 /data /backups
USER node
ENV NODE_ENV=production DATA_DIRECTORY=/data
EXPOSE 4000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4000/health').then((response) => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "apps/api/dist/main.js"]
