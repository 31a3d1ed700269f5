.viewfinder {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.wall {
  position: absolute;
  inset: 0;
  overflow: hidden;
  background: repeating-linear-gradient(
    90deg,
    #55647b 0 38px,
    #414e63 46px 62px,
    #66768e 70px 72px
  );
}

.wall::after {
  content: '';
  position: absolute;
  inset: 0;
  background: radial-gradient(circle at 50% 55%, rgb(2 6 23 / 10%) 18%, rgb(2 6 23 / 80%) 75%);
}

.wall[data-torch='true']::after {
  background: radial-gradient(circle at 50% 55%, rgb(255 247 214 / 22%) 22%, rgb(2 6 23 / 60%) 65%);
}

.sign {
  position: absolute;

  /* The centre of the app's guide, which lies between its header and its panel. */
  top: calc(50% + 40px);
  left: 50%;
  display: grid;
  gap: 8px;
  padding: 16px 16px 10px;
  border-top: 10px solid #1e3a8a;
  border-radius: 8px;
  background: #fff;
  box-shadow: 0 8px 18px rgb(2 6 23 / 50%);
  transform: translate(-50%, -50%) rotate(-2deg);
}

.sign::after {
  content: attr(data-label);
  overflow: hidden;
  width: 132px;
  color: #0f172a;
  font-size: 13px;
  font-weight: 600;
  text-align: center;
  text-overflow: ellipsis;
  white-space: nowrap;
}
