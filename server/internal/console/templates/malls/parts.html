{{define "mallOutline"}}
<figure class="mall-outline">
  <svg viewBox="-60 -60 120 120" aria-hidden="true"><polygon points="{{.PolygonPoints}}"/></svg>
  <figcaption class="muted">{{t "malls.size" "Width" (number .WidthM) "Height" (number .HeightM)}}</figcaption>
</figure>
{{end}}
