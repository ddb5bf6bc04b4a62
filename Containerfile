FROM docker.io/library/node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm run build && npm ci --omit=dev --workspaces=false --ignore-scripts

FROM docker.io/library/node:20-bookworm-slim
WORKDIR /app
COPY --from=build /source/package.json ./
COPY --from=build /source/node_modules node_modules
COPY --from=build /source/bin bin
COPY --from=build /source/dist dist
COPY --from=build /source/mobile/dist mobile/dist
RUN install -d -m 700 -o node -g node /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 8787
ENTRYPOINT ["node", "bin/kotsubu.js"]
CMD ["serve"]
